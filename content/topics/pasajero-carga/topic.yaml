title: Pasajero, carga y circulación en grupo
order: 5
