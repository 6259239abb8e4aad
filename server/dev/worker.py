"""The dev entry of the worker and of beat: celery -A dev.worker worker"""

from dev.gateways import create_dev_gateways
from dev.settings import load_dev_settings
from longbed.worker.app import create_worker

settings = load_dev_settings()
app = create_worker(settings, create_dev_gateways(settings))
