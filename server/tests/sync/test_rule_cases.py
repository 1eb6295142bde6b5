"""The app's tests read the same table, so both languages enforce the same rules."""

import json
from pathlib import Path
from typing import Any

import pytest

from dev.server.documents import build_stamps
from holdall.database import create_id
from holdall.sync.batch import parse_batch
from holdall.sync.tree import can_contain

CASES = json.loads((Path(__file__).parents[3] / "test/fixtures/rule-cases.json").read_bytes())


def is_valid(collection: str, changes: dict[str, Any]) -> bool:
    record = build_stamps() | CASES["validFields"][collection] | changes
    body = json.dumps({"deviceId": create_id(), "since": None, collection: [record]})
    return not parse_batch(body.encode()).invalid_records


@pytest.mark.parametrize("case", CASES["records"], ids=lambda case: json.dumps(case)[:120])
def test_record_validity(case: dict[str, Any]) -> None:
    assert is_valid(case["collection"], case["changes"]) == case["isValid"]


@pytest.mark.parametrize("case", CASES["lengths"], ids=json.dumps)
def test_lengths_count_code_points(case: dict[str, Any]) -> None:
    assert is_valid(case["collection"], {case["field"]: "🔧" * case["maxLength"]})
    assert not is_valid(case["collection"], {case["field"]: "x" * (case["maxLength"] + 1)})


@pytest.mark.parametrize("case", CASES["parents"], ids=json.dumps)
def test_parent_kinds(case: dict[str, Any]) -> None:
    assert can_contain(case["parent"], case["child"]) == case["isValid"]
