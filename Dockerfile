FROM node:26-slim AS build
WORKDIR /source
COPY . .
# Packing builds the server and the three web apps.
RUN npm ci --ignore-scripts && npm pack --pack-destination /tmp

FROM node:26-slim
RUN --mount=from=build,source=/tmp,target=/package \
    npm install --global /package/river-ferry-*.tgz && npm cache clean --force
USER node
ENV NODE_ENV=production HOST=0.0.0.0
EXPOSE 3000 3001 3002
HEALTHCHECK --interval=10s --start-period=2m \
    CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["river-ferry"]
CMD ["serve"]
