"""The operations of the API, read from its OpenAPI description."""

from dataclasses import dataclass
from urllib.parse import quote

from pairakeet.app import create_api

OPENAPI = create_api().openapi()


@dataclass(frozen=True)
class ApiOperation:
    method: str
    path: str
    description: dict

    def __str__(self):
        return self.description["operationId"]

    def build_url(self, values):
        """Fill the path and query from `values`, by parameter name."""
        path, query = self.path, []
        for parameter in self.description.get("parameters", []):
            name = parameter["name"]
            encoded_value = quote(str(values.get(name)), safe="", errors="surrogatepass")
            if parameter["in"] == "path":
                path = path.replace(f"{{{name}}}", encoded_value)
            elif values.get(name) is not None:
                query.append(f"{name}={encoded_value}")
        return f"{path}?{'&'.join(query)}"


API_OPERATIONS = [
    ApiOperation(method, path, description)
    for path, methods in OPENAPI["paths"].items()
    for method, description in methods.items()
]
