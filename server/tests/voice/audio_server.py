"""A local HTTP server that speaks the transcription and speech protocols."""

from fastapi import Request, Response
from fastapi.responses import JSONResponse

from tests.audio_clips import encode_tone
from tests.model_server import ModelServer


class AudioServer(ModelServer):
    def __init__(self):
        super().__init__()
        self.transcription_forms = []
        self.speech_bodies = []
        self.transcription_response = JSONResponse({"text": " おいしいです\n"})
        self.speech_response = Response(encode_tone(1.5, "wav", "pcm_s16le"))
        self.app.post("/v1/audio/transcriptions")(self._transcribe_audio)
        self.app.post("/v1/audio/speech")(self._synthesize_speech)

    async def _transcribe_audio(self, request: Request):
        async with request.form() as form:
            self.transcription_forms.append({**form, "file": await form["file"].read()})
        self.request_headers.append(request.headers)
        await self.can_respond.wait()
        return self.transcription_response

    async def _synthesize_speech(self, request: Request):
        self.speech_bodies.append(await request.json())
        return self.speech_response
