<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Metro serves the bundle over http. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <!-- The development server's ca.pem, installed on the phone. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
