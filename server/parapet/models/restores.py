from parapet.models.base import Entity


class Restore(Entity):
    """A restore from a backup. The newest row's id is the installation's epoch."""

    __tablename__ = "restore"
