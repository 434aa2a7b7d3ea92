title: Peatones, ciclistas y otros usuarios
order: 10
