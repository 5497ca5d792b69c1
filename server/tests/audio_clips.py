"""Encodes sine tones in the formats that phones and browsers record."""

import io
import math
from array import array
from functools import cache

import av

SAMPLE_RATE = 48_000


@cache
def encode_tone(seconds=1.0, container_format="ipod", codec="aac", amplitude=8000):
    sample_count = int(seconds * SAMPLE_RATE)
    period = array(
        "h", (int(amplitude * math.sin(2 * math.pi * index / 100)) for index in range(100))
    )
    frame = av.AudioFrame(format="s16", layout="mono", samples=sample_count)
    frame.planes[0].update((period * (sample_count // len(period) + 1))[:sample_count].tobytes())
    frame.sample_rate = SAMPLE_RATE
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
