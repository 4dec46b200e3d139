name: river-ferry

x-server: &server
  build: ..
  env_file: .env
  environment:
    DATABASE_URL: postgres://ferry:${POSTGRES_PASSWORD:?}@database/ferry
    PUBLIC_URL: https://${PASSENGER_DOMAIN:?}
    TRUSTED_PROXIES: 172.30.30.0/24
    # Reachable from this file's network only: the port is not published.
    METRICS_HOST: 0.0.0.0
  depends_on:
    database:
      condition: service_healthy
  init: true
  read_only: true
  cap_drop: [ALL]
  restart: unless-stopped
  stop_grace_period: 50s
  logging:
    driver: local

services:
  server-1: *server
  server-2: *server

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: ferry
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # A failed statement's details can quote a phone number or a name.
    command: [postgres, -c, log_error_verbosity=terse]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=ferry]
      interval: 5s
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    restart: unless-stopped

  proxy:
    image: caddy:2
    environment:
      PASSENGER_DOMAIN: ${PASSENGER_DOMAIN:?}
      CAPTAIN_DOMAIN: ${CAPTAIN_DOMAIN:?}
      OFFICE_DOMAIN: ${OFFICE_DOMAIN:?}
    ports: ["80:80", "443:443"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.30.0/24

volumes:
  database:
  certificates:
