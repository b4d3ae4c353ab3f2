<?xml version="1.0" encoding="utf-8"?>
<!-- A self-hosted server often has a CA of its own, which its users install. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
