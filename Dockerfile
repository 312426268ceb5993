# The image holds the package that `npm pack` makes, and the locked run-time dependencies.
FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/build.js \
  && mkdir /package \
  && tar -xzf "$(npm pack --ignore-scripts --silent | tail -n 1)" -C /package --strip-components=1 \
  && cp package-lock.json /package \
  && npm ci --prefix /package --omit=dev --ignore-scripts --workspaces=false

FROM node:22-slim
COPY --from=build /package /opt/tresse
RUN ln -s /opt/tresse/bin/tresse.js /usr/local/bin/tresse \
  && install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["tresse"]
CMD ["serve"]
