<resources>
    <color name="accent">#FF8AB5</color>
    <color name="background">#100D0F</color>
</resources>
