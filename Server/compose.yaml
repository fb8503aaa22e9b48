# Two Chairtime processes on PostgreSQL, behind a TLS proxy. See Misc/docs/deploying.md.
name: chairtime

x-server: &server
  build:
    context: ..
    dockerfile: Server/Dockerfile
  restart: unless-stopped
  init: true
  stop_grace_period: 30s
  env_file: .env
  environment:
    DATABASE_URL: postgres://chairtime@db/chairtime
    PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    PRIVATE_LINKS: ${PRIVATE_LINKS:-database}
    TRUST_PROXY: "true"
  volumes:
    - photos:/data
  networks: [front, back]
  depends_on:
    db:
      condition: service_healthy
  healthcheck:
    test:
      - CMD
      - node
      - -e
      - "fetch('http://127.0.0.1:8080/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"
    interval: 10s
    timeout: 5s
    start_period: 60s
  # Unlike Docker's default, this driver rotates its files.
  logging: &logging
    driver: local

services:
  server-1: *server
  server-2: *server

  proxy:
    image: caddy:2.11
    restart: unless-stopped
    ports:
      - 80:80
      - 443:443
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
      UPSTREAMS: server-1:8080 server-2:8080
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - ./tls:/tls:ro
    networks: [front]
    logging: *logging

  db:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    # A failed statement's details hold its values, which may be clinical text.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - records:/var/lib/postgresql/data
      - ./postgres-init.sql:/docker-entrypoint-initdb.d/chairtime.sql:ro
    networks: [back]
    healthcheck:
      # Over TCP, since the first start serves its socket before the database is ready.
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, chairtime]
      interval: 5s
      timeout: 5s
      retries: 12
    logging: *logging

networks:
  front:
  back:
    internal: true

volumes:
  records:
  photos:
