packages:
  - apps/*
  - packages/*
  - e2e
  - bench

catalog:
  "@types/node": ^24.0.0
  "@date-fns/tz": ^1.4.0
  axios: ^1.13.0
  date-fns: ^4.1.0
  drizzle-orm: 0.45.4
  fast-check: ^5.0.0
  pg: 8.23.1
  "@types/pg": ^8.15.0
  vitest: ^5.1.0
  ws: ^8.18.0
  "@types/ws": ^8.18.0
  zod: 4.7.2
  zustand: ^5.0.0

allowBuilds:
  "@parcel/watcher": false
  "@sentry/cli": false
  esbuild: false
  lefthook: false
  unrs-resolver: false
