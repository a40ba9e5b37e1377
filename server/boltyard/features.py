"""The routes and periodic tasks that the feature packages contribute to the application."""

from boltyard.core.jobs import Schedule
from boltyard.health import routes as health_routes

BLUEPRINTS = [
    health_routes.blueprint,
]

SCHEDULE: Schedule = {}
