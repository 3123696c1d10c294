<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- An organisation's private CA. The pinned keys still apply. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
