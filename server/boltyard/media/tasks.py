from celery import shared_task

from boltyard.media import service


@shared_task
def delete_expired_images() -> None:
    while service.delete_expired_image_batch() > 0:
        pass
