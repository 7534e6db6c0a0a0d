# The server with its embedded store, behind the host's nginx (config/nginx.conf).
# Put SMS settings, and DATABASE_URL for PostgreSQL, in docker/.env.
name: shg-manager

services:
    server:
        build:
            context: ..
            dockerfile: docker/Dockerfile
        restart: unless-stopped
        env_file:
            - path: .env
              required: false
        environment:
            # The host, as the container sees it.
            SHG_TRUSTED_PROXY: 172.28.0.1
        ports:
            - 127.0.0.1:8080:8080
        volumes:
            - data:/data
        healthcheck:
            test:
                - CMD
                - node
                - --eval
                - "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(Number(!reply.ok)))"
            interval: 30s

networks:
    default:
        ipam:
            config:
                - subnet: 172.28.0.0/24
                  gateway: 172.28.0.1

volumes:
    data:
