<resources>
    <color name="bootsplash_background">#08090c</color>
</resources>
