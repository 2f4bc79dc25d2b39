from flask import Blueprint

blueprint = Blueprint("voice", __name__)
