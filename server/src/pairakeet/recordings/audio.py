"""Decodes and encodes short audio clips. Every function blocks: call it in a thread."""

import io
import wave
from dataclasses import dataclass

import av

MAX_AUDIO_BYTES = 2 * 1024 * 1024
MAX_AUDIO_SECONDS = 30
# A recorder that is stopped at the limit still flushes its last buffers.
DURATION_TOLERANCE_SECONDS = 1
BYTES_PER_SAMPLE = 2
MP3_BIT_RATE = 64_000
# Playlist formats such as HLS and concat would make FFmpeg open the URLs and paths inside them.
ALLOWED_CONTAINERS = "mov,matroska,ogg,wav,mp3,aac"


class InvalidAudioError(Exception):
    """The data holds no decodable audio in an allowed container."""


class AudioTooLongError(Exception):
    """The decoded audio is longer than MAX_AUDIO_SECONDS."""


@dataclass(frozen=True)
class DecodedAudio:
    """Mono, signed 16-bit PCM."""

    pcm: bytes
    sample_rate: int

    @property
    def duration_seconds(self) -> float:
        return len(self.pcm) / BYTES_PER_SAMPLE / self.sample_rate


def decode_audio(data: bytes, sample_rate: int) -> DecodedAudio:
    """Measures the decoded samples, because a container's duration header can be wrong."""
    try:
        pcm = _decode_pcm(data, sample_rate)
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("data is not decodable audio") from error
    if not pcm:
        raise InvalidAudioError("data holds no audio samples")
    return DecodedAudio(pcm, sample_rate)


def encode_wav(audio: DecodedAudio) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(BYTES_PER_SAMPLE)
        writer.setframerate(audio.sample_rate)
        writer.writeframes(audio.pcm)
    return output.getvalue()


def encode_mp3(audio: DecodedAudio) -> bytes:
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(audio.pcm) // BYTES_PER_SAMPLE)
    frame.planes[0].update(audio.pcm)
    frame.sample_rate = audio.sample_rate
    output = io.BytesIO()
    with av.open(output, "w", format="mp3") as container:
        stream = container.add_stream(
            "mp3", rate=audio.sample_rate, layout="mono", bit_rate=MP3_BIT_RATE
        )
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def _decode_pcm(data: bytes, sample_rate: int) -> bytes:
    max_pcm_bytes = (
        (MAX_AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS) * sample_rate * BYTES_PER_SAMPLE
    )
    resampler = av.AudioResampler(format="s16", layout="mono", rate=sample_rate)
    pcm = bytearray()
    with av.open(
        io.BytesIO(data),
        "r",
        container_options={"format_whitelist": ALLOWED_CONTAINERS},
    ) as container:
        if not container.streams.audio:
            raise InvalidAudioError("data holds no audio stream")
        for frame in container.decode(container.streams.audio[0]):
            pcm += _join_samples(resampler.resample(frame))
            if len(pcm) > max_pcm_bytes:
                raise AudioTooLongError(f"audio is longer than {MAX_AUDIO_SECONDS} s")
    return bytes(pcm + _join_samples(resampler.resample(None)))


def _join_samples(frames: list[av.AudioFrame]) -> bytes:
    # A plane is padded for alignment, so only its first `samples` values are audio.
    return b"".join(bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE] for frame in frames)
