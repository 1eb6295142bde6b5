"""Reverse geocoding over towns.tsv.gz, which scripts/buildTowns.ts writes.

The table is derived from GeoNames (https://www.geonames.org), licensed under CC BY 4.0.
"""

import gzip
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from threading import Lock

import numpy as np
from numpy.typing import ArrayLike, NDArray

TABLE_PATH = Path(__file__).with_name("towns.tsv.gz")
EARTH_RADIUS_KM = 6371
MAX_DISTANCE_KM = 100

# Concurrent first requests would otherwise each load the table.
_table_lock = Lock()


@dataclass(frozen=True)
class TownTable:
    addresses: list[str]
    unit_vectors: NDArray[np.float64]


def find_address(lat: float, lng: float) -> str | None:
    """Return the nearest town's address, or None beyond MAX_DISTANCE_KM. This call blocks."""
    with _table_lock:
        table = _load_table()
    cosines = table.unit_vectors @ _convert_to_unit_vectors(lat, lng)
    nearest_index = int(cosines.argmax())
    if cosines[nearest_index] < math.cos(MAX_DISTANCE_KM / EARTH_RADIUS_KM):
        return None
    return table.addresses[nearest_index]


@cache
def _load_table() -> TownTable:
    lats, lngs, addresses = [], [], []
    with gzip.open(TABLE_PATH, "rt", encoding="utf-8") as lines:
        for line in lines:
            lat, lng, address = line.rstrip("\n").split("\t")
            lats.append(float(lat))
            lngs.append(float(lng))
            addresses.append(address)
    return TownTable(addresses, _convert_to_unit_vectors(lats, lngs))


def _convert_to_unit_vectors(lat: ArrayLike, lng: ArrayLike) -> NDArray[np.float64]:
    """Return points on the unit sphere, where the antimeridian and the poles are not special."""
    phi, theta = np.radians(lat), np.radians(lng)
    return np.stack([np.cos(phi) * np.cos(theta), np.cos(phi) * np.sin(theta), np.sin(phi)], -1)
