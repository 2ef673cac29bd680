<?xml version="1.0" encoding="utf-8"?>
<!-- Default TLS clients trust no certificate. The pinned transport has its own trust manager. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors />
    </base-config>
</network-security-config>
