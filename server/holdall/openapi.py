"""Describes request bodies that an endpoint reads itself, after authentication."""

from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel

REF_TEMPLATE = "#/components/schemas/{model}"


def document_request_body(media_type: str, model: type[BaseModel]) -> dict[str, Any]:
    """Return the `openapi_extra` argument of a route whose body is `model`."""
    schema = {"$ref": REF_TEMPLATE.format(model=model.__name__)}
    return {"requestBody": {"required": True, "content": {media_type: {"schema": schema}}}}


def build_openapi(app: FastAPI, *extra_models: type[BaseModel]) -> dict[str, Any]:
    """Return the OpenAPI document of `app`, with the schemas of `extra_models` added."""
    document = app.openapi()
    schemas = document["components"]["schemas"]
    for model in extra_models:
        schema = model.model_json_schema(ref_template=REF_TEMPLATE)
        for name, definition in (schema.pop("$defs", {}) | {model.__name__: schema}).items():
            schemas.setdefault(name, definition)
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
