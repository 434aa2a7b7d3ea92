title: Permisos, puntos, ITV y seguro
order: 18
