from parapet.push.message import PushMessage, PushResult, PushSender, PushStatus
from parapet.push.sender import create_push_sender

__all__ = ["PushMessage", "PushResult", "PushSender", "PushStatus", "create_push_sender"]
