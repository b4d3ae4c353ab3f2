# Installs programs from Debian and conda-forge. What conda-forge gives is kept for the next run.

TOOLS=${XDG_CACHE_HOME:-$HOME/.cache}/ecm-ci

need_debian() {
  local name missing=()
  for name; do
    [ "$(dpkg-query -W -f '${db:Status-Status}' "$name" 2>/dev/null)" = installed ] || missing+=("$name")
  done
  [ ${#missing[@]} -gt 0 ] || return 0
  echo "Installing ${missing[*]}"
  (
    # Debian starts a daemon when it installs one, unless this script forbids it.
    policy=/usr/sbin/policy-rc.d
    if [ ! -e $policy ]; then
      trap 'rm $policy' EXIT
      printf '#!/bin/sh\nexit 101\n' >$policy
      chmod +x $policy
    fi
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -qq -y -o DPkg::Lock::Timeout=300 "${missing[@]}" >/dev/null
  )
}

# need_conda FOLDER PACKAGE installs into $TOOLS/FOLDER.
need_conda() {
  local prefix=$TOOLS/$1
  [ ! -e "$prefix/.complete" ] || return 0
  echo "Installing $2"
  rm -rf "$prefix"
  micromamba create -q -y -p "$prefix" -c conda-forge "$2"
  touch "$prefix/.complete"
}

free_ports() {
  node -e '
    const servers = Array.from({ length: process.argv[1] }, () => net.createServer().listen(0, "127.0.0.1"));
    Promise.all(servers.map(server => events.once(server, "listening"))).then(() => {
      console.log(servers.map(server => server.address().port).join(" "));
      servers.forEach(server => server.close());
    });' "$1"
}
