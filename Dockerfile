# syntax=docker/dockerfile:1

# The dependencies ship prebuilt binaries, so no install script is needed. --ignore-scripts also
# skips the root's patch-package, whose patches are all for the phone's libraries.

FROM node:22-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/


FROM manifests AS builder
RUN --mount=type=cache,target=/root/.npm \
    npm ci --ignore-scripts --include-workspace-root --workspace core --workspace backend

COPY . .
RUN npm run build


FROM manifests AS release
RUN --mount=type=cache,target=/root/.npm \
    npm ci --ignore-scripts --omit=dev --workspace core --workspace backend

COPY backend/data backend/data
COPY backend/migrations backend/migrations
COPY --from=builder /app/core/dist core/dist
COPY --from=builder /app/backend/dist backend/dist

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3001 MEDIA_DIRECTORY=/var/lib/daybyday/media
RUN install --directory --owner node --group node "$MEDIA_DIRECTORY"
VOLUME /var/lib/daybyday/media

USER node
EXPOSE 3001

# The first start on a new database loads the gazetteer before it listens.
HEALTHCHECK --interval=10s --timeout=5s --start-period=5m \
    CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]

CMD ["node", "backend/dist/main.js"]
