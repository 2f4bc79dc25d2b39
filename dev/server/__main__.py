"""The Flask command line of the development server: PYTHONPATH=server python -m dev.server"""

from flask.cli import FlaskGroup

from dev.server.app import create_dev_app

FlaskGroup(create_app=create_dev_app, load_dotenv=False).main()
