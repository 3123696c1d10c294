<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the paths of react-native-share's FileProvider, which omit the files directory. -->
<paths>
    <cache-path name="cache" path="." />
    <files-path name="files" path="." />
</paths>
