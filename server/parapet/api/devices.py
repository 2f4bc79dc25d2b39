from flask import Blueprint

from parapet.api.routing import api_route, get_current_auth_token
from parapet.models import JsonObject, User
from parapet.schemas.notifications import DeviceSchema
from parapet.services.accounts import devices

blueprint = Blueprint("devices", __name__)


@api_route(blueprint, "POST", "/devices", body=DeviceSchema)
def register_device(user: User, body: JsonObject) -> None:
    """Register the phone's push token until this session ends."""
    devices.register_device(get_current_auth_token(), body["platform"], body["token"])


@api_route(blueprint, "DELETE", "/devices")
def unregister_device(user: User) -> None:
    """Remove this session's push token, so that notifications are sent by e-mail."""
    devices.unregister_device(get_current_auth_token())
