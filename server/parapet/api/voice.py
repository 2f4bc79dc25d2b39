from uuid import UUID

from flask import Blueprint

from parapet.api.routing import api_route
from parapet.errors import NotFoundError
from parapet.models import Media, User
from parapet.schemas.media import VoiceNoteSchema
from parapet.services.permissions import get_visible_media

blueprint = Blueprint("voice", __name__)


@api_route(blueprint, "GET", "/voice/<uuid:voice_note_id>", reply=VoiceNoteSchema)
def get_voice_note(user: User, voice_note_id: UUID) -> Media:
    """Get a voice note with its transcript."""
    media = get_visible_media(user, voice_note_id)
    if media.media_type != "voice_note":
        raise NotFoundError("media")
    return media
