from datetime import timedelta

import pytest
import time_machine

from pairakeet.clock import get_now
from pairakeet.integrations.storage import StorageError
from pairakeet.recordings.audio import MAX_AUDIO_BYTES, decode_audio
from pairakeet.recordings.jobs import DeleteOrphanedRecordings, DeleteRecordings
from tests.audio_clips import encode_tone
from tests.couples import (
    build_item,
    get_json,
    get_refusal,
    link_accounts,
    request_upload,
    send_recorded_word,
    upload_recording,
)


async def request_download(account, item):
    return await account.client.get(f"/recordings/{item['recording']['id']}")


@pytest.mark.parametrize(("container_format", "codec"), [("ipod", "aac"), ("webm", "libopus")])
async def test_an_upload_reports_its_decoded_duration(couple, container_format, codec):
    response = await request_upload(couple[0], encode_tone(2, container_format, codec))

    assert get_json(response)["durationMs"] == pytest.approx(2000, abs=50)


async def test_the_recipient_downloads_playable_audio(couple):
    yuki, sam = couple

    response = await request_download(sam, await send_recorded_word(yuki))

    assert response.headers["Content-Type"] == "audio/mpeg"
    assert decode_audio(response.content, 16_000).duration_seconds == pytest.approx(1, abs=0.1)


@pytest.mark.parametrize("content", [b"", b"Dear diary" * 100, encode_tone()[:200]], ids=len)
async def test_a_file_that_is_not_audio_is_refused(couple, content):
    assert get_refusal(await request_upload(couple[0], content)) == (415, "audio_invalid")


async def test_an_oversized_file_is_refused(couple):
    response = await request_upload(couple[0], bytes(MAX_AUDIO_BYTES + 1))

    assert get_refusal(response) == (413, "request_too_large")


async def test_thirty_seconds_are_accepted(couple):
    assert (await request_upload(couple[0], encode_tone(30))).status_code == 200


async def test_a_longer_recording_is_refused(couple):
    assert get_refusal(await request_upload(couple[0], encode_tone(32))) == (413, "audio_too_long")


async def test_a_free_user_cannot_upload(account):
    assert get_refusal(await request_upload(account, encode_tone())) == (403, "premium_required")


async def test_a_storage_outage_is_reported_as_retryable(couple, services):
    async def refuse_write(*_):
        raise StorageError("The connection was refused")

    services.file_storage.write_file = refuse_write

    response = await request_upload(couple[0], encode_tone())

    assert get_refusal(response) == (503, "service_unavailable")


async def test_the_partner_cannot_read_a_recording_before_it_is_sent(couple):
    yuki, sam = couple

    assert (await sam.client.get(f"/recordings/{await upload_recording(yuki)}")).status_code == 404


async def test_a_third_user_cannot_read_a_recording(couple, account):
    item = await send_recorded_word(couple[0])

    assert get_refusal(await request_download(account, item)) == (404, "not_found")


@pytest.mark.parametrize("partner_index", [0, 1], ids=["of the sender", "of the recipient"])
async def test_a_later_partner_cannot_get_a_recording(couple, create_account, partner_index):
    item = await send_recorded_word(couple[0])
    relinked_user, later_partner = couple[partner_index], await create_account(is_premium=True)
    await relinked_user.client.delete("/link")
    await link_accounts(relinked_user, later_partner)

    forwarded_word = build_item("word", recordingId=item["recording"]["id"])

    assert (await relinked_user.client.post("/items", json=forwarded_word)).status_code == 404
    assert (await request_download(later_partner, item)).status_code == 404


async def test_a_recording_outlasts_the_link_and_the_items_removal(couple):
    yuki, sam = couple
    item = await send_recorded_word(yuki)

    await sam.client.delete(f"/items/{item['id']}")
    await sam.client.delete("/link")

    assert (await request_download(sam, item)).status_code == 200


async def test_the_cleanup_job_deletes_only_old_unsent_uploads(couple, services, storage_directory):
    yuki, _ = couple
    await upload_recording(yuki)
    sent_id = (await send_recorded_word(yuki))["recording"]["id"]

    with time_machine.travel(get_now() + timedelta(hours=25)):
        recent_id = await upload_recording(yuki)
        await services.job_queue.enqueue_job(DeleteOrphanedRecordings())

    remaining_ids = {path.stem[-len(sent_id) :] for path in storage_directory.iterdir()}
    assert remaining_ids == {sent_id, recent_id}


async def test_a_delayed_deletion_keeps_a_recording_that_has_a_recipient(couple, services):
    yuki, sam = couple
    recording_id = (await send_recorded_word(yuki))["recording"]["id"]

    await services.job_queue.enqueue_job(DeleteRecordings(recording_ids=[recording_id]))

    assert (await sam.client.get(f"/recordings/{recording_id}")).status_code == 200
