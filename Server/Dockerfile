# Built from the repository's root: docker build -f Server/Dockerfile .
ARG NODE_VERSION=24

FROM node:${NODE_VERSION}-slim AS build
WORKDIR /source
COPY . .
RUN npm run build
# The server's dependencies alone, at the locked versions.
RUN rm -rf node_modules && npm ci --omit=dev --workspaces=false --ignore-scripts --no-audit --no-fund

FROM node:${NODE_VERSION}-slim
WORKDIR /app
COPY --from=build /source/package.json package.json
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/Server/dist Server/dist
COPY --from=build /source/Server/data Server/data
COPY --from=build /source/Client/dist Client/dist
RUN chmod +x Server/dist/cli/chairtime.js \
  && ln -s /app/Server/dist/cli/chairtime.js /usr/local/bin/chairtime \
  && install -d -o node -g node -m 700 /data

ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
CMD ["chairtime", "serve"]
