<?xml version="1.0" encoding="utf-8"?>
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="ar" />
    <locale android:name="az" />
    <locale android:name="bn" />
    <locale android:name="bs" />
    <locale android:name="de" />
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="fa" />
    <locale android:name="fr" />
    <locale android:name="ha" />
    <locale android:name="hi" />
    <locale android:name="id" />
    <locale android:name="kk" />
    <locale android:name="ku" />
    <locale android:name="ms" />
    <locale android:name="nl" />
    <locale android:name="ps" />
    <locale android:name="ru" />
    <locale android:name="so" />
    <locale android:name="sq" />
    <locale android:name="sw" />
    <locale android:name="tr" />
    <locale android:name="ur" />
    <locale android:name="uz" />
</locale-config>
