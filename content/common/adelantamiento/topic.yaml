title: Adelantamiento
order: 7
