"""`python -m dev.serve MODULE:FACTORY` serves any app with production's options and logs."""

import typer

from puddlehop.serving import run_server

if __name__ == "__main__":
    typer.run(run_server)
