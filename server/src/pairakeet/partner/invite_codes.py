import re
import secrets

# 32 symbols: the digits and capital letters without 0, O, 1 and I.
INVITE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 6


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(typed_code: str) -> str:
    return re.sub(r"[\s-]", "", typed_code).upper()
