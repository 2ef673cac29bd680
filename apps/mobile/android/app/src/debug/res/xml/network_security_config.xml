<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build loads its bundle from Metro over HTTP, at any address of the developer's computer. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors />
    </base-config>
</network-security-config>
