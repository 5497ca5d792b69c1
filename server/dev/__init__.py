"""The development entry point and its stand-ins. The wheel does not include this package."""

import sys
from pathlib import Path

# The virtual environment holds only dependencies; the server itself runs from the checkout.
sys.path.insert(0, str(Path(__file__).parents[1] / "src"))
