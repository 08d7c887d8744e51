FROM node:20-slim AS build
WORKDIR /app
COPY . .
ENV EXPO_NO_TELEMETRY=1
RUN npm ci --workspace server --workspace mobile --include-workspace-root
RUN npm run build

FROM node:20-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 FILES_DIR=/data
COPY package.json package-lock.json ./
COPY contract/package.json contract/
COPY server/package.json server/
RUN npm ci --workspace server --omit=dev && npm cache clean --force
COPY server/migrations server/migrations
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/mobile/dist mobile/dist
RUN mkdir /data && chown node:node /data
USER node
VOLUME /data
EXPOSE 3000
CMD ["node", "--enable-source-maps", "server/dist/index.js"]
