# Runs a command on the current Node LTS, in a copy of core and server that has its own build of
# better-sqlite3: a native module fits one Node version only.

NODE_LTS=26

on_node_lts() {
  need_conda "node-$NODE_LTS" "nodejs=$NODE_LTS"
  local prefix=$TOOLS/node-$NODE_LTS copy=$WORK/lts
  local built=$prefix/better-sqlite3-$(node -p "require('better-sqlite3/package.json').version").node
  local module=$copy/server/node_modules/better-sqlite3
  export PATH=$prefix/bin:$PATH

  mkdir "$copy"
  cp -r core server package.json tsconfig.base.json vitest.config.mts "$copy"
  ln -s "$PWD/node_modules" "$copy/node_modules"
  mkdir -p "$module/build/Release"
  cp -r node_modules/better-sqlite3/{package.json,binding.gyp,deps,lib,src} "$module"
  if [ ! -e "$built" ]; then
    # conda-forge's Node keeps libuv's headers in its prefix, not among its own.
    CPATH=$prefix/include LIBRARY_PATH=$prefix/lib npm_config_nodedir=$prefix \
      node "$prefix/lib/node_modules/npm/node_modules/node-gyp/bin/node-gyp.js" rebuild \
      --release --jobs 2 --loglevel error --directory "$module" >"$WORK/gyp.log" 2>&1 ||
      { tail -n 40 "$WORK/gyp.log" && return 1; }
    cp "$module/build/Release/better_sqlite3.node" "$built"
  fi
  cp "$built" "$module/build/Release/better_sqlite3.node"

  cd "$copy"
  node --version
  "$@"
}
