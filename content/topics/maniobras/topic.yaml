title: Adelantamiento, maniobras y estacionamiento
order: 10
