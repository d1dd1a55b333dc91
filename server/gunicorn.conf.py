"""gunicorn settings. Command-line options and GUNICORN_CMD_ARGS override them."""

workers = 2
worker_class = "gevent"
# Each open WebSocket counts as one connection.
worker_connections = 2000
# psycopg selects its wait function at import, which must happen after gevent's monkey patching.
preload_app = False
# WebSockets never finish on their own, so a restart always waits this long.
graceful_timeout = 10
# Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
keepalive = 75
# All instances of one user would share the default path of this unused socket.
control_socket_disable = True
