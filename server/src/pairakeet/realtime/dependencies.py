from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pairakeet.realtime.hub import EventHub


async def get_event_hub(connection: HTTPConnection) -> EventHub:
    return cast(EventHub, connection.app.state.event_hub)


AppEventHub = Annotated[EventHub, Depends(get_event_hub)]
