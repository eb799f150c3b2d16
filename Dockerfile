FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && node scripts/run.js && npm pack --pack-destination /tmp

FROM node:24-slim
COPY --from=build /tmp/careslot-*.tgz /tmp/
RUN npm install --global /tmp/careslot-*.tgz && rm /tmp/careslot-*.tgz && install -d -o node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["careslot"]
