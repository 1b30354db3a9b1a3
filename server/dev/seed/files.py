import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"


class SeedModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


ModelT = TypeVar("ModelT", bound=SeedModel)


def load_seed_file(name: str, model_class: type[ModelT]) -> ModelT:
    """Read `data/<name>.toml`."""
    text = (DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8")
    return model_class.model_validate(tomllib.loads(text))
