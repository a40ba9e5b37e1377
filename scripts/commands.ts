// Shell commands shared by `npm run dev` and Playwright. Python runs in server/.

export const PYTHON = '.venv/bin/python';
export const CELERY = `${PYTHON} -m celery --quiet`;
export const VITE_CONFIG_OPTION = '--config dev/preview/vite.config.mts';

// Flask-SocketIO needs exactly one gevent worker per gunicorn process.
export const GUNICORN = `${PYTHON} -m gunicorn --worker-class gevent --workers 1 --graceful-timeout 1 --no-control-socket`;

// A single worker has no peers to synchronize with, which shortens its start.
export const SINGLE_WORKER_OPTIONS =
  '--without-gossip --without-mingle --without-heartbeat';
