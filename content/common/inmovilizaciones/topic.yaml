title: Parada, estacionamiento, averías y túneles
order: 9
