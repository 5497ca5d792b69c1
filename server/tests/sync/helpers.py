from dev.operations import build_operation


def build_edit(entity, row, **fields):
    """Build an update that is based on `row` as it was pulled."""
    operation = build_operation(entity, "update", row["id"], **fields)
    return {**operation, "baseUpdatedAt": row.get("updatedAt")}


def build_deletion(phrase_id):
    return build_operation("phrase", "delete", phrase_id)


def list_outcomes(response):
    """Return "applied" or the refusal code of each operation."""
    return [result["code"] or result["status"] for result in response["results"]]
