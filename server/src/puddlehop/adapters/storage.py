from pathlib import Path


class FileStorage:
    """Files in a directory that all server processes share. The methods block."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, file_name: str) -> Path:
        # A subdirectory per two-character prefix keeps each directory small.
        return self.directory / file_name[:2] / file_name

    def write_file(self, file_name: str, content: bytes) -> None:
        path = self.get_path(file_name)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def delete_file(self, file_name: str) -> None:
        self.get_path(file_name).unlink(missing_ok=True)
