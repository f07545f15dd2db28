#!/usr/bin/env bash
# Installs the packed project outside the checkout, into a folder and globally, and uses it there.
# With a git URL as its argument, installs from that into a folder instead.
set -euo pipefail

root=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server" 2>/dev/null; rm -rf "$work"' EXIT

# Where better-sqlite3 has to be compiled, this takes minutes off each install.
export CFLAGS=-O0 CXXFLAGS=-O0

fail() { echo "try-package: $*" >&2; exit 1; }

try() {
  local shiftpay=$1 address= script
  printf 'date,start,end\n2027-01-05,20:00,06:00\n' > hours.csv
  "$shiftpay" payslip hours.csv --rate 40 --city 5000 --json > payslip.json
  grep -q '"gross": "440.00"' payslip.json || fail 'the payslip is wrong'
  "$shiftpay" check hours.csv --slip payslip.json --rate 40 --city 5000 --json > check.json
  grep -q '"verdict": "matches"' check.json || fail 'the check is wrong'
  # Sabbath times, and the workbook reader, which is loaded on demand.
  printf 'date,start,end\n2027-01-09,08:00,12:00\n' > sabbath.csv
  "$shiftpay" payslip sabbath.csv --rate 40 --city Haifa --sabbath-end rabbeinu-tam > sabbath.txt
  grep -q 'Gross  *240.00' sabbath.txt || fail "the Sabbath's pay is wrong"
  "$shiftpay" payslip "$work/hours.xlsx" --rate 40 --city 5000 --json | cmp - payslip.json

  : > serve.log
  PORT=0 SHIFTPAY_DATA="$work/data" "$shiftpay" serve > serve.log 2>&1 &
  server=$!
  for _ in $(seq 150); do
    address=$(grep -om1 'http://127.0.0.1:[0-9]*' serve.log) && break
    sleep 0.2
  done
  [ -n "$address" ] || fail "the server did not start: $(cat serve.log)"
  curl -fsS "$address/health" > /dev/null
  curl -fsS "$address/auth/email/request" -H 'content-type: application/json' \
    -d '{"email": "worker@example.com"}' > /dev/null || fail 'the API does not answer'
  script=$(curl -fsS "$address/" | grep -o '/_expo/[^"]*\.js' | tail -1) || fail 'no app is served'
  [ "$(curl -fsS "$address$script" | wc -c)" -gt 100000 ] || fail "the app's code is not served"
  kill "$server"
  wait "$server" || true
  server=
}

(cd "$root" && npm run -s setup < /dev/null && node --input-type=module > "$work/hours.xlsx") <<'SCRIPT'
import { writeXlsx } from 'hucre/xlsx';
const rows = [['date', 'start', 'end'], ['2027-01-05', '20:00', '06:00']];
process.stdout.write(await writeXlsx({ sheets: [{ name: 'hours', rows }] }));
SCRIPT

source=${1:-$work/$(cd "$root" && npm pack --silent --pack-destination "$work" | tail -1)}
mkdir "$work/folder"
cd "$work/folder"
echo '{ "private": true }' > package.json
npm install --no-audit --no-fund --loglevel=error "$source"
[ ! -e node_modules/expo ] || fail "Expo's tools were installed"
try "$work/folder/node_modules/.bin/shiftpay"

if [ $# -eq 0 ]; then
  npm install --global --prefix "$work/global" --no-audit --no-fund --loglevel=error "$source"
  try "$work/global/bin/shiftpay"
fi
echo 'The package works.'
