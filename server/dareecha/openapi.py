"""`python -m dareecha.openapi` rewrites openapi.json in the working directory."""

import json
from pathlib import Path

from dareecha.main import create_routed_app

if __name__ == "__main__":
    document = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    Path("openapi.json").write_text(f"{document}\n", encoding="utf-8")
