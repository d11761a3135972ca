from pathlib import Path
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel

from twofold.errors import NotFoundError

RecordT = TypeVar("RecordT", bound=BaseModel)


class RecordStore(Generic[RecordT]):
    """One JSON file for each record of a fake, which the API writes and the worker reads."""

    def __init__(self, directory: Path, model: type[RecordT]) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory
        self._model = model

    def has_record(self, record_id: UUID) -> bool:
        return self._get_path(record_id).exists()

    def read_record(self, record_id: UUID) -> RecordT:
        if not self.has_record(record_id):
            raise NotFoundError(f"no {self._model.__name__} has id={record_id}")
        return self._model.model_validate_json(self._get_path(record_id).read_bytes())

    def list_records(self) -> list[RecordT]:
        return [self.read_record(UUID(path.stem)) for path in self._directory.glob("*.json")]

    def write_record(self, record_id: UUID, record: RecordT) -> None:
        # A rename is atomic, so the other process never reads a partial file.
        temporary_path = self._get_path(record_id).with_suffix(".tmp")
        temporary_path.write_text(record.model_dump_json())
        temporary_path.replace(self._get_path(record_id))

    def _get_path(self, record_id: UUID) -> Path:
        return self._directory / f"{record_id}.json"
