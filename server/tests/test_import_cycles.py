import ast
from graphlib import TopologicalSorter
from pathlib import Path

import puddlehop

PACKAGE_DIRECTORY = Path(puddlehop.__file__).parent


def list_imported_names(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


def list_package_imports():
    """Return `(importer, imported)` for the packages and modules directly under `puddlehop`."""
    imports = {
        (path.relative_to(PACKAGE_DIRECTORY).parts[0].removesuffix(".py"), name.split(".")[1])
        for path in PACKAGE_DIRECTORY.rglob("*.py")
        for name in list_imported_names(path)
        if name.startswith("puddlehop.")
    }
    return {(importer, imported) for importer, imported in imports if importer != imported}


def test_packages_form_no_import_cycle():
    sorter = TopologicalSorter()
    for importer, imported in list_package_imports():
        sorter.add(importer, imported)

    # Raises CycleError, which lists the cycle.
    assert list(sorter.static_order())
