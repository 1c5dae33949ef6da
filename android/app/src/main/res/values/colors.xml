<resources>
    <color name="accent">#CC2941</color>
</resources>
