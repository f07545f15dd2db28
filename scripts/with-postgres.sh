#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
set -euo pipefail

bin=$(find /usr/lib/postgresql -name pg_ctl -printf '%h\n' | sort -V | tail -1)
data=$(mktemp -d)
port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { process.stdout.write(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner() { (cd "$data" && if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi); }
[ "$(id -u)" != 0 ] || chown postgres "$data"
trap 'as_owner "$bin/pg_ctl" -D "$data/db" -m immediate stop >/dev/null 2>&1; rm -rf "$data"' EXIT

as_owner "$bin/initdb" -D "$data/db" -U shiftpay -A trust -E UTF8 --no-locale >/dev/null
as_owner "$bin/pg_ctl" -D "$data/db" -l "$data/log" -w -o "-h 127.0.0.1 -p $port -k $data" start >/dev/null
TEST_DATABASE_URL="postgres://shiftpay@127.0.0.1:$port/postgres" "$@"
