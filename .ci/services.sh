# PostgreSQL and SeaweedFS on free loopback ports, with their data in $WORK.

as_postgres() {
  local program=("/usr/lib/postgresql/"*"/bin/$1")
  (cd "$WORK" && runuser -u postgres -- "${program[-1]}" -D "$WORK/postgres" "${@:2}" >/dev/null)
}

start_postgres() {
  need_debian postgresql
  local port=$(free_ports 1)
  chmod a+x "$WORK"
  install -d -o postgres -m 700 "$WORK/postgres"
  as_postgres initdb --auth trust --encoding UTF8 --locale C.UTF-8 --no-sync
  as_postgres pg_ctl start --wait --log "$WORK/postgres/log" \
    -o "-p $port -h 127.0.0.1 -k '' -c fsync=off -c max_connections=300"
  DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres
}

start_s3() {
  need_debian curl
  need_conda seaweedfs seaweedfs
  local port=($(free_ports 8))
  mkdir "$WORK/s3"
  # Each bucket takes seven volumes.
  AWS_ACCESS_KEY_ID=tester AWS_SECRET_ACCESS_KEY=tester-secret \
    "$TOOLS/seaweedfs/bin/weed" server -s3 -dir="$WORK/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.telemetry=false -master.volumeSizeLimitMB=256 -volume.max=400 -volume.minFreeSpace=100MiB \
    -s3.port.iceberg=0 -s3.port="${port[0]}" -s3.port.grpc="${port[1]}" \
    -filer.port="${port[2]}" -filer.port.grpc="${port[3]}" \
    -volume.port="${port[4]}" -volume.port.grpc="${port[5]}" \
    -master.port="${port[6]}" -master.port.grpc="${port[7]}" >"$WORK/s3/log" 2>&1 &
  S3_PID=$!
  S3_URL="s3://tester:tester-secret@ecm?endpoint=http://127.0.0.1:${port[0]}"

  # It answers long before it can store anything.
  head -c 5000000 /dev/zero >"$WORK/probe"
  local probe=(curl -fs -o /dev/null --noproxy '*' --max-time 60 --retry 90 --retry-delay 1 --retry-all-errors)
  if ! "${probe[@]}" -T "$WORK/probe" "http://127.0.0.1:${port[2]}/probe" ||
    ! "${probe[@]}" "http://127.0.0.1:${port[0]}/healthz"; then
    tail -n 40 "$WORK/s3/log"
    return 1
  fi
}

start_services() {
  start_postgres
  start_s3
}

with_services() { ECM_TEST_DATABASE=$DATABASE_URL ECM_TEST_S3=$S3_URL "$@"; }

stop_services() {
  if [ -n "${S3_PID:-}" ]; then
    { kill -KILL "$S3_PID" && wait "$S3_PID"; } 2>/dev/null || true
  fi
  if [ -e "$WORK/postgres/postmaster.pid" ]; then
    as_postgres pg_ctl stop --mode immediate
  fi
}
