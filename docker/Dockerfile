# From the project's root: docker build -f docker/Dockerfile -t shg-manager .

FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
    && npm install --global --allow-scripts=better-sqlite3 --prefix /opt/shg-manager /tmp/shg-manager-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/shg-manager /opt/shg-manager
RUN install -d -o node -g node -m 0700 /data
ENV PATH=/opt/shg-manager/bin:$PATH NODE_ENV=production HOST=0.0.0.0 SHG_DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["shg-manager"]
CMD ["serve"]
