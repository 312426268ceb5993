# Tresse on one machine: Caddy for TLS, two identical processes, and PostgreSQL.
# Copy .env.example to .env first. docs/operating.md has the steps.
name: tresse

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  proxy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  tresse:
    <<: *service
    build: ..
    init: true
    deploy:
      replicas: 2
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN}
      DATABASE_URL: postgres://tresse:${POSTGRES_PASSWORD}@database/${DATABASE_NAME:-tresse}
      TRUST_PROXY: '1'
    volumes:
      - photos:/data
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    # Tresse takes up to 25 seconds to finish what it is doing.
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:17
    shm_size: 256m
    environment:
      POSTGRES_USER: tresse
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    # By default, the log of a failed statement quotes its row, with any street or message.
    command: [postgres, -c, log_error_verbosity=terse]
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which the image's first, temporary server does not answer.
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, tresse]
      interval: 5s
      retries: 12

volumes:
  certificates:
  database:
  photos:
